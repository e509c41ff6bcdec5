const { COLORS } = require('./constants/colors');

module.exports = {
  content: ['./app/**/*.js', './components/**/*.js', '!./**/*.test.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: COLORS,
      spacing: { gutter: '15px' },
      keyframes: { rise: { from: { transform: 'translateY(100%)' } } },
      animation: { rise: 'rise 180ms ease-out' },
      maxWidth: { column: '520px' },
      fontSize: { xs: ['13px', '18px'] },
    },
  },
};
