// Each variant has its own application id, so that all three can be installed together.
const VARIANTS = {
	development: { name: "Codetile Dev", packageSuffix: ".dev" },
	preview: { name: "Codetile Preview", packageSuffix: ".preview" },
	production: { name: "Codetile", packageSuffix: "" },
};

module.exports = ({ config }) => {
	const variantName = process.env.APP_VARIANT ?? "production";
	const variant = VARIANTS[variantName];
	if (!variant) {
		const variantNames = Object.keys(VARIANTS).join(", ");
		throw new Error(`APP_VARIANT must be one of ${variantNames}, received ${variantName}`);
	}
	return {
		...config,
		name: variant.name,
		android: { ...config.android, package: config.android.package + variant.packageSuffix },
		// Only the development client needs a URL scheme.
		plugins: [
			...config.plugins,
			["expo-dev-client", { addGeneratedScheme: variantName === "development" }],
		],
	};
};
