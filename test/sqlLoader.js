// Lets Node import the migrations' .sql files as strings, as Babel does for the app:
//   tsx --require ./test/sqlLoader.js <script>
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, fileName) => {
  module.exports = readFileSync(fileName, 'utf8');
};
