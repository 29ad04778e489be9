/** By palette and colour scheme. Reports use the light scheme. */
export const DIFF_COLORS = {
  greenRed: {
    light: {
      insertText: '#116329',
      insertLine: '#E6FFEC',
      insertWord: '#ABF2BC',
      insertMark: '#2DA44E',
      deleteText: '#B42318',
      deleteLine: '#FFEBE9',
      deleteWord: '#FFC8C5',
      deleteMark: '#E5534B',
    },
    dark: {
      insertText: '#56D364',
      insertLine: '#0E2415',
      insertWord: '#1B5429',
      insertMark: '#2DA44E',
      deleteText: '#FF8A82',
      deleteLine: '#2C1212',
      deleteWord: '#6E2322',
      deleteMark: '#E5534B',
    },
  },
  blueOrange: {
    light: {
      insertText: '#0550AE',
      insertLine: '#DDF4FF',
      insertWord: '#A5D8FF',
      insertMark: '#218BFF',
      deleteText: '#953800',
      deleteLine: '#FFF1E5',
      deleteWord: '#FFCF9E',
      deleteMark: '#E16F24',
    },
    dark: {
      insertText: '#79C0FF',
      insertLine: '#0B1F38',
      insertWord: '#17467F',
      insertMark: '#218BFF',
      deleteText: '#FFA657',
      deleteLine: '#2D1906',
      deleteWord: '#6B3810',
      deleteMark: '#E16F24',
    },
  },
};
