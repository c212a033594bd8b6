import { useEffect, useRef, useState } from "react";

/** State whose `debouncedValue` catches up with `value` once it has not changed for `delayMs`. */
export function useDebouncedState<Value>(initialValue: Value, delayMs: number) {
	const [state, setState] = useState({ value: initialValue, debouncedValue: initialValue });
	const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

	useEffect(() => () => clearTimeout(timerRef.current), []);

	// The timer starts here and not in an effect, so that rendering the change does not delay it.
	function updateValue(update: (value: Value) => Value): void {
		setState((current) => ({ ...current, value: update(current.value) }));
		clearTimeout(timerRef.current);
		timerRef.current = setTimeout(
			() => setState(({ value }) => ({ value, debouncedValue: value })),
			delayMs,
		);
	}

	return { ...state, updateValue };
}
