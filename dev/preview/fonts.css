/* Each family has one weight, so the range stops the browser faking bold. */
@font-face {
  font-family: Nunito-SemiBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Nunito-Bold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: Nunito-ExtraBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* A phone's Chinese fallback font matches the weight. */
@font-face {
  font-family: Nunito-SemiBold;
  font-weight: 100 900;
  src: local('NotoSansCJKhk-Medium'), local('NotoSansCJKhk-Regular');
  unicode-range: U+2E80-9FFF, U+F900-FAFF, U+FE30-FE4F, U+FF00-FFEF;
}

@font-face {
  font-family: Nunito-Bold;
  font-weight: 100 900;
  src: local('NotoSansCJKhk-Bold');
  unicode-range: U+2E80-9FFF, U+F900-FAFF, U+FE30-FE4F, U+FF00-FFEF;
}

@font-face {
  font-family: Nunito-ExtraBold;
  font-weight: 100 900;
  src: local('NotoSansCJKhk-Bold');
  unicode-range: U+2E80-9FFF, U+F900-FAFF, U+FE30-FE4F, U+FF00-FFEF;
}
