export type NativeLibrary = [name: string, license: string, holder: string, url: string];

const ANDROID_PROJECT = "The Android Open Source Project";
export const META = "Meta Platforms, Inc. and affiliates";

/** What Gradle fetches for the packages. No installed file lists these, so update them by hand. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
	["Android Image Cropper", "Apache-2.0", "its authors", "github.com/CanHub/Android-Image-Cropper"],
	["AndroidX", "Apache-2.0", ANDROID_PROJECT, "developer.android.com/jetpack/androidx"],
	["Apache Commons", "Apache-2.0", "The Apache Software Foundation", "commons.apache.org"],
	["Boost", "BSL-1.0", "its authors", "boost.org"],
	["CameraX", "Apache-2.0", ANDROID_PROJECT, "developer.android.com/media/camera/camerax"],
	[
		"double-conversion",
		"BSD-3-Clause",
		"the V8 project authors",
		"github.com/google/double-conversion",
	],
	["fast_float", "MIT", "The fast_float authors", "github.com/fastfloat/fast_float"],
	["fbjni", "Apache-2.0", META, "github.com/facebookincubator/fbjni"],
	["fmt", "MIT", "Victor Zverovich and {fmt} contributors", "github.com/fmtlib/fmt"],
	["Folly", "Apache-2.0", META, "github.com/facebook/folly"],
	["Fresco", "MIT", META, "github.com/facebook/fresco"],
	["Glide", "BSD-2-Clause, MIT and Apache-2.0", "Google, Inc.", "github.com/bumptech/glide"],
	["glog", "BSD-3-Clause", "Google Inc.", "github.com/google/glog"],
	["Hermes", "MIT", META, "github.com/facebook/hermes"],
	["Kotlin", "Apache-2.0", "JetBrains s.r.o. and contributors", "kotlinlang.org"],
	["Material Components", "Apache-2.0", ANDROID_PROJECT, "github.com/material-components"],
	["ML Kit", "ML Kit Terms of Service", "Google LLC", "developers.google.com/ml-kit/terms"],
	["MMKV", "BSD-3-Clause", "THL A29 Limited, a Tencent company", "github.com/Tencent/MMKV"],
	["OkHttp and Okio", "Apache-2.0", "Square, Inc.", "square.github.io/okhttp"],
	["SoLoader", "Apache-2.0", META, "github.com/facebook/SoLoader"],
];
