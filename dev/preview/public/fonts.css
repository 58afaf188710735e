@font-face {
  font-family: Lato-Black;
  src: url('/Lato-Black.ttf');
}

@font-face {
  font-family: Lato-Bold;
  src: url('/Lato-Bold.ttf');
}

@font-face {
  font-family: Lato-Regular;
  src: url('/Lato-Regular.ttf');
}
