import type { CodeSymbol } from "@/domain/symbols/symbol";

// The output of createSymbol for the text in each comment, so that no screen has to encode them.

/** "Codetile: ready to scan" */
export const SAMPLE_QR_SYMBOL: CodeSymbol = {
	rowCount: 25,
	columnCount: 25,
	quietZoneLeft: 4,
	quietZoneRight: 4,
	runs: "0721132117/0151542151/011311113113111311/01131111112112111311/011311111241111311/01511121312151/07111111111117/811321/0115311425/23214111/1231411112111212/31314112211121/0?18/0113311152/0111132113112232/01133112232131/01212321181111/8131223131/072251111212/015111111111113121/011311122=/01131113213215/01131111163141/0151323451/07112248",
};

/** "20000004", as EAN-8 */
export const SAMPLE_BARCODE_SYMBOL: CodeSymbol = {
	rowCount: 1,
	columnCount: 67,
	quietZoneLeft: 7,
	quietZoneRight: 7,
	runs: "01112122321132113211111113211321132111132111",
};
