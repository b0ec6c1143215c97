const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const ICON_PATH = join(__dirname, '../assets/notification-icon.png');
// Android scales the highest density down for the others.
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/ic_notification.png';

/** Adds the drawable that notifee looks up by name for `smallIcon: 'ic_notification'`. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      await cp(ICON_PATH, join(modConfig.modRequest.platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
};
