const { expo } = require('../mobile/app.json');

// The asset and plugin paths in app.json are relative to mobile/.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/'));

module.exports = {
  ...appConfig,
  name: 'Faseela Dev',
  scheme: `${appConfig.scheme}-dev`,
  platforms: [...appConfig.platforms, 'web'],
  ios: {
    ...appConfig.ios,
    bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev`,
    // The dev server uses plain HTTP. On Android the debug variant's manifest already allows it.
    infoPlist: {
      ...appConfig.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
};
