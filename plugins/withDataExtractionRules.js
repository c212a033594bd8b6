const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFile = require("./withAndroidFile");

/** The replica storage of src/services/device/storage.ts, relative to the files directory. */
const REPLICA_PATH = "mmkv/mmkv.replica";

const exclusions = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `    <exclude domain="${domain}" path="." />`)
	.join("\n");

// A section with an <include> leaves out everything else.
const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="${REPLICA_PATH}" />
    <include domain="file" path="${REPLICA_PATH}.crc" />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * From Android 12, nothing reaches a cloud backup, and only the cards and settings move to a new
 * phone. Widget bindings and the purchase token are valid on one phone only.
 */
module.exports = function withDataExtractionRules(config) {
	const configWithRules = withAndroidFile(config, "main/res/xml/data_extraction_rules.xml", rules);
	return withAndroidManifest(configWithRules, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
		return modConfig;
	});
};
