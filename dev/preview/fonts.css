@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../src/assets/res/font/inter_regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../src/assets/res/font/inter_semibold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../src/assets/res/font/inter_bold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('../../src/assets/res/font/inter_extrabold.ttf');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
