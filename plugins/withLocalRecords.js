// Gives the phone's records enough room on Android, and keeps them out of backups on iOS.
const { withAppDelegate, withGradleProperties } = require("expo/config-plugins");

/** @typedef {import("expo/config-plugins").ConfigPlugin} ConfigPlugin */

const DATABASE_SIZE_PROPERTY = {
  type: "property",
  key: "AsyncStorage_db_size_in_MB",
  value: "512",
};

const LAUNCH_STATEMENT = "return super.application(application, didFinishLaunchingWithOptions:";
const EXCLUDE_DOCUMENTS_FROM_BACKUP = `var documentsURL = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(backupValues)

    `;

/**
 * AsyncStorage holds 6 MB by default, which a few long offline runs would fill.
 * @type {ConfigPlugin}
 */
const withLargerDatabase = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== DATABASE_SIZE_PROPERTY.key),
      DATABASE_SIZE_PROPERTY,
    ];
    return mod;
  });

/** @type {ConfigPlugin} */
const withoutDocumentsBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(EXCLUDE_DOCUMENTS_FROM_BACKUP, "");
    if (!source.includes(LAUNCH_STATEMENT))
      throw new Error(`AppDelegate lacks "${LAUNCH_STATEMENT}"`);
    mod.modResults.contents = source.replace(
      LAUNCH_STATEMENT,
      EXCLUDE_DOCUMENTS_FROM_BACKUP + LAUNCH_STATEMENT
    );
    return mod;
  });

/** @type {ConfigPlugin} */
module.exports = (config) => withoutDocumentsBackup(withLargerDatabase(config));
