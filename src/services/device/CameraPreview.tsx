import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Camera, type CameraRef } from "react-native-vision-camera";
import {
	type TargetBarcodeFormat,
	useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";
import type { CameraPreviewProps } from "../appServices";
import { convertBarcodes } from "./barcodeConversion";

/** A new array would create a new output, and restart the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ["all-formats"];

/** `onError` is also called when the phone has no back camera. */
export function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
	const cameraRef = useRef<CameraRef>(null);
	const [isRunning, setIsRunning] = useState(false);
	const scannerOutput = useBarcodeScannerOutput({
		barcodeFormats: BARCODE_FORMATS,
		onBarcodeScanned: (barcodes) => onScan(convertBarcodes(barcodes)),
		onError,
	});

	// The call rejects without a torch and before the camera runs. The `torchMode` prop would report
	// both to `onError`: github.com/margelo/react-native-vision-camera/issues/3907.
	useEffect(() => {
		if (!isRunning) return;
		cameraRef.current?.controller?.setTorchMode(isTorchOn ? "on" : "off").catch(() => {});
	}, [isRunning, isTorchOn]);

	return (
		<Camera
			ref={cameraRef}
			style={StyleSheet.absoluteFill}
			device="back"
			isActive
			outputs={[scannerOutput]}
			// The default SurfaceView follows neither a screen transition nor rounded corners.
			implementationMode="compatible"
			onStarted={() => setIsRunning(true)}
			onStopped={() => setIsRunning(false)}
			onError={onError}
		/>
	);
}
