@font-face {
  font-family: PretendardStd-Regular;
  src: url('../../src/assets/fonts/PretendardStd-Regular.otf');
  font-feature-settings: 'ss06';
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
  font-feature-settings: 'ss06';
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
  font-feature-settings: 'ss06';
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 36px;
  margin: 24px;
  color-scheme: light dark;
  background: light-dark(#e4e4ea, #2d2d33);
  color: CanvasText;
  font:
    15px/1.5 PretendardStd-Regular,
    sans-serif;
}

#phone {
  display: flex;
  flex: none;
  overflow: hidden;
  anchor-name: --phone;
  border-radius: 4px;
  box-shadow: 0 0 0 10px #000;
  user-select: none;
}

/* On a phone, a multiline field grows with its text. */
#phone textarea {
  field-sizing: content;
}

/* On a phone, a covered screen keeps its size. Without one, its list would render every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* React Native's Modal is added to the body. This holds it within the phone. */
body > div {
  position: absolute;
  position-anchor: --phone;
  inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
  contain: paint;
}

body > div:empty {
  display: none;
}

#panel {
  width: 340px;
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 10px;
  margin: 0 0 12px;
  border: 1px solid #7a7a88;
  border-radius: 8px;
}

#panel ol {
  width: 100%;
  height: 220px;
  overflow: auto;
  margin: 0;
  padding: 0;
  list-style: none;
}

#panel li:first-child {
  font-family: PretendardStd-Bold, sans-serif;
}
