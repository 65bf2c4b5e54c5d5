const path = require('node:path');

const express = require('express');

const PACKAGE_FILES = {
  '/leaflet.css': 'leaflet/dist/leaflet.css',
  '/icons.ttf':
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

/**
 * Serves everything that the preview loads, except its bundle.
 *
 * @param {string} apiUrl The server address that the preview uses.
 */
function createPageServer(apiUrl) {
  const server = express();
  server.get('/settings.js', (_request, response) => {
    response.type('js').send(`window.apiUrl = ${JSON.stringify(apiUrl)};`);
  });
  for (const [route, file] of Object.entries(PACKAGE_FILES)) {
    server.get(route, (_request, response) => {
      response.sendFile(require.resolve(file), {dotfiles: 'allow'});
    });
  }
  return server.use(
    express.static(path.join(__dirname, 'public'), {extensions: ['html']}),
  );
}

module.exports = {createPageServer};
