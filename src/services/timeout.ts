/** Settles as `promise` does, or rejects after `timeoutMs`. It does not cancel `promise`. */
export function awaitWithTimeout<Value>(
	promise: Promise<Value>,
	timeoutMs: number,
): Promise<Value> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new Error(`timed out after ${timeoutMs} ms`)), timeoutMs);
		promise.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}
