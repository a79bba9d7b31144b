/* Makes a page behave like a phone's window. The screenshot page uses it too. */
@import '../fonts.css';

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as it does on Android. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}
