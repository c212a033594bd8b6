import { encodeUtf8 } from "@/domain/bytes";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import type { ScannerMode } from "./devStore";

function createCode(format: string, text: string, isGs1 = false): ScannedCode {
	return { format, bytes: encodeUtf8(text), isGs1 };
}

const WIFI_CODE = createCode("QR", "WIFI:S:Corner Cafe;T:WPA;P:flat-white-9;;");
const BARCODE = createCode("CODE39", "GYM-4471");

/** An odd step visits every byte value. */
function createTicket(byteCount: number): ScannedCode {
	const bytes = Uint8Array.from({ length: byteCount }, (_, index) => (index * 167) % 256);
	return { format: "AZTEC", bytes, isGs1: false };
}

/** What the camera, a photo or a PDF shows in each mode. */
export const CODES_BY_MODE: Record<ScannerMode, ScannedCode[]> = {
	wifi: [WIFI_CODE],
	barcode: [BARCODE],
	saeWifi: [createCode("QR", "WIFI:T:SAE;S:Loft;P:top-floor-7;;")],
	ticket: [createTicket(300)],
	longTicket: [createTicket(700)],
	gs1: [createCode("CODE128", "010412345678901810LOT42\x1D217", true)],
	codabar: [createCode("CODABAR", "21234567890123")],
	several: [
		createCode("QR", "https://tickets.example.com/orders/2027-48213/seat/14A"),
		createCode("QR", "https://tickets.example.com/orders/2027-48213/seat/14B"),
		BARCODE,
	],
	noCode: [],
	unsupported: [createCode("MaxiCode", "PARCEL-1")],
	tooLong: [createCode("QR", "long ".repeat(500))],
	denied: [WIFI_CODE],
	cancelled: [],
	unavailable: [],
	throwing: [],
	image: [],
};
