// EMVCo's merchant-presented QR format: fields of a two-digit id, a two-digit length and a value.
import { encodeUtf8 } from "../../bytes";

const ID_LENGTH = 2;
const HEADER_LENGTH = 4;

const CRC_HEADER = "6304";
const CRC_LENGTH = 4;
const CRC_POLYNOMIAL = 0x1021;

/** Every code starts with field 00, the format indicator "01". */
export function isEmvCode(content: string): boolean {
	return content.startsWith("000201");
}

/** CRC-16/CCITT-FALSE, as four hex digits. */
function calculateCrc(text: string): string {
	let crc = 0xffff;
	for (const byte of encodeUtf8(text)) {
		crc ^= byte << 8;
		for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
			crc = (crc & 0x8000 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xffff;
		}
	}
	return crc.toString(16).toUpperCase().padStart(CRC_LENGTH, "0");
}

export function appendCrc(fields: string): string {
	return fields + CRC_HEADER + calculateCrc(fields + CRC_HEADER);
}

export function hasValidCrc(content: string): boolean {
	const fields = content.slice(0, -CRC_HEADER.length - CRC_LENGTH);
	return appendCrc(fields).toUpperCase() === content.toUpperCase();
}

/** Returns "" for an empty `value`, which the format does not allow. */
export function encodeField(id: string, value: string): string {
	return value && id + String(value.length).padStart(2, "0") + value;
}

/** The values by id, up to the first malformed field. */
export function parseFields(text = ""): Map<string, string> {
	const fields = new Map<string, string>();
	let index = 0;
	while (/^\d{4}$/.test(text.slice(index, index + HEADER_LENGTH))) {
		const valueIndex = index + HEADER_LENGTH;
		const endIndex = valueIndex + Number(text.slice(index + ID_LENGTH, valueIndex));
		fields.set(text.slice(index, index + ID_LENGTH), text.slice(valueIndex, endIndex));
		index = endIndex;
	}
	return fields;
}
