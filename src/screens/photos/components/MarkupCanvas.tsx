import {useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {MarkupPoint, MarkupShape, Photo} from '../../../types';
import {extendShape, toFraction} from '../markupShapes';
import {useFittedSize} from '../useFittedSize';
import {FullPhoto} from './FullPhoto';
import type {MarkupTool} from './MarkupToolbar';

interface Props {
  photo: Photo;
  tool: MarkupTool;
  /** Shown with the photo's own shapes. */
  pendingShape: MarkupShape | null;
  onDraw: (shape: MarkupShape) => void;
}

export function MarkupCanvas({
  photo,
  tool,
  pendingShape,
  onDraw,
}: Props): ReactElement {
  const {photoSize, measureFrame} = useFittedSize(photo);
  const [stroke, setStroke] = useState<MarkupShape | null>(null);
  // Several touch events can arrive between two renders.
  const latestStroke = useRef(stroke);

  function updateStroke(shape: MarkupShape | null): void {
    latestStroke.current = shape;
    setStroke(shape);
  }

  function toPoint({x, y}: MarkupPoint): MarkupPoint {
    return {
      x: toFraction(x, photoSize.width),
      y: toFraction(y, photoSize.height),
    };
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => updateStroke({...tool, points: [toPoint(event)]}),
    onUpdate: event =>
      updateStroke(
        latestStroke.current &&
          extendShape(latestStroke.current, toPoint(event)),
      ),
    onFinalize: () => {
      if (latestStroke.current) {
        onDraw(latestStroke.current);
      }
      updateStroke(null);
    },
  });

  const activeShape = stroke ?? pendingShape;
  return (
    <View onLayout={measureFrame} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={photoSize}>
          <FullPhoto
            photo={
              activeShape
                ? {...photo, markup: [...photo.markup, activeShape]}
                : photo
            }
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
