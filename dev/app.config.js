const { expo } = require('../mobile/app.json');

// The asset paths in app.json are relative to mobile/.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../mobile/assets/'));

module.exports = {
  ...appConfig,
  name: 'Faseela Dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
};
