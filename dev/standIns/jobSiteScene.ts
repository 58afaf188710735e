type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Scenes are drawn in these units, and extend past them for the ultra-wide lens. */
const SCENE_WIDTH = 300;
const SCENE_HEIGHT = 400;
const FLOOR_Y = 305;
const SHOTS_PER_SCENE = 3;

export interface SceneView {
  /** Selects the scene and where the photographer stands. */
  shotIndex: number;
  zoom: number;
  isLit: boolean;
}

function fillPath(context: Context, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function strokePath(
  context: Context,
  color: string,
  width: number,
  path: string,
): void {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    lineCap: 'round',
  });
  context.stroke(new Path2D(path));
}

function fillBand(
  context: Context,
  color: string,
  top: number,
  height: number,
): void {
  fillPath(context, color, `M-400 ${top}h1100v${height}h-1100z`);
}

function drawFraming(context: Context): void {
  fillBand(context, '#A8C8E6', -400, 800);
  fillPath(context, '#8FB08A', 'M-400 300q300-70 520-25t580-20v60h-1100z');
  fillBand(context, '#8E8B84', FLOOR_Y, 600);
  for (let x = -330; x < 650; x += 56) {
    fillPath(context, '#DDB278', `M${x} 80h12v225h-12z`);
    fillPath(context, '#A87D42', `M${x + 12} 80h3v225h-3z`);
  }
  fillBand(context, '#C99A5B', 70, 13);
  fillBand(context, '#B98A48', FLOOR_Y - 5, 11);
  fillPath(context, '#C99A5B', 'M118 118h124v15H118zM118 198h124v11H118z');
  strokePath(
    context,
    '#DADDE6',
    6,
    'M138 184h33M133 222h43M128 260h53M122 298h65M117 336h76',
  );
  strokePath(context, '#E8621A', 7, 'M143 152 110 372M166 152l33 220');
  fillPath(context, '#F1F1EC', 'M30 338h44l-5 47H35z');
  fillPath(context, '#DDB278', 'M215 345h130v9H215zM207 357h130v9H207z');
}

function drawRoom(context: Context): void {
  fillBand(context, '#DCD8CE', -400, 800);
  fillBand(context, '#A9794B', FLOOR_Y, 600);
  for (let y = FLOOR_Y + 16; y < 700; y += 24) {
    fillBand(context, '#8D6239', y, 1.5);
  }
  fillBand(context, '#FAFAF7', FLOOR_Y - 16, 16);
  fillPath(context, '#FAFAF7', 'M30 70h130v150H30z');
  fillPath(context, '#A8C8E6', 'M39 79h112v62H39zM39 148h112v63H39z');
  fillPath(context, '#7FA57A', 'M39 195q50-35 112-8v24H39z');
  strokePath(context, '#6F6A60', 1.4, 'M160 220l14 9 5 15 16 6 4 17 13 9');
  fillPath(
    context,
    '#2F7FD6',
    'M205 222l26-7 3 11-26 7zM168 262l22 9-4 10-22-9z',
  );
  fillPath(context, '#FAFAF7', 'M246 160h18v28h-18z');
  fillPath(context, '#C9CDD2', 'M58 325h42v46H58z');
  fillPath(context, '#0B6660', 'M58 337h42v22H58z');
}

function drawPanel(context: Context): void {
  fillBand(context, '#B9BCBD', -400, 800);
  for (let y = -200; y < FLOOR_Y; y += 38) {
    fillBand(context, '#A2A6A8', y, 2);
  }
  fillBand(context, '#77797A', FLOOR_Y + 25, 600);
  strokePath(context, '#E3E5E8', 8, 'M120-400V90M150-400V90M180-400V90');
  fillPath(context, '#69727C', 'M85 85h130v200H85z');
  fillPath(context, '#8A949E', 'M95 95h110v180H95z');
  for (let y = 145; y < 262; y += 15) {
    fillPath(context, '#20252B', `M108 ${y}h38v11h-38zM154 ${y}h38v11h-38z`);
  }
  fillPath(context, '#FFD54A', 'M108 104h84v30h-84z');
  Object.assign(context, {fillStyle: '#20252B', font: 'bold 9px sans-serif'});
  context.fillText('PANEL A  200 A', 114, 122);
  strokePath(context, '#E8621A', 4, 'M215 250q40 10 30 80t-90 40-120 15');
}

const SCENES = [drawFraming, drawRoom, drawPanel];

/** Draws an upright 3:4 picture that is `width` pixels wide. */
export function drawJobSiteScene(
  context: Context,
  width: number,
  {shotIndex, zoom, isLit}: SceneView,
): void {
  const drawScene =
    SCENES[Math.floor(shotIndex / SHOTS_PER_SCENE) % SCENES.length]!;
  const scale = zoom * (1 + 0.22 * (shotIndex % SHOTS_PER_SCENE));
  context.save();
  context.scale(width / SCENE_WIDTH, width / SCENE_WIDTH);
  context.translate(SCENE_WIDTH / 2, SCENE_HEIGHT / 2);
  context.scale(scale, scale);
  context.rotate(0.025 * Math.sin(shotIndex * 1.7));
  context.translate(
    -SCENE_WIDTH / 2 + 28 * Math.sin(shotIndex * 2.4),
    -SCENE_HEIGHT / 2 - 22 * Math.sin(shotIndex * 0.9),
  );
  drawScene(context);
  if (isLit) {
    fillBand(context, 'rgba(255, 250, 225, 0.25)', -400, 1300);
  }
  context.restore();
}
