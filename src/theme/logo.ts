/** The mark on a 32 x 32 grid. The launcher icons are drawn from it. */
export const LOGO = {
	backgroundColor: "#0A6B57",
	backgroundRadius: 9,
	outlineColor: "#FFFFFF",
	outlineWidth: 2,
	outlines: [
		{ x: 7.5, y: 7.5, width: 6.5, height: 6.5, rx: 1.8 },
		{ x: 18, y: 7.5, width: 6.5, height: 6.5, rx: 1.8 },
		{ x: 7.5, y: 18, width: 6.5, height: 6.5, rx: 1.8 },
	],
	tileColor: "#8DF0D0",
	tile: { x: 17.4, y: 17.4, width: 8.2, height: 8.2, rx: 2.4, transform: "rotate(12 21.5 21.5)" },
};
