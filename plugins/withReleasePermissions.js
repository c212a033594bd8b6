const withAndroidFile = require("./withAndroidFile");

// The template and libraries request these, and the app uses none of them. ML Kit's usage
// reporting adds the two network permissions through its own manifest.
const UNUSED_PERMISSIONS = [
	"INTERNET",
	"ACCESS_NETWORK_STATE",
	"READ_EXTERNAL_STORAGE",
	"WRITE_EXTERNAL_STORAGE",
	"SYSTEM_ALERT_WINDOW",
	"VIBRATE",
	"WRITE_SETTINGS",
];

const removals = UNUSED_PERMISSIONS.map(
	(name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`,
).join("\n");

const manifest = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
${removals}
</manifest>
`;

/** android.blockedPermissions edits the main manifest, which would cut debug builds off from Metro. */
module.exports = function withReleasePermissions(config) {
	return withAndroidFile(config, "release/AndroidManifest.xml", manifest);
};
