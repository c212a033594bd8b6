import { Component, type ReactNode } from "react";

type ErrorBoundaryProps = {
	/** `reset` mounts the children again. */
	renderFallback(reset: () => void): ReactNode;
	children: ReactNode;
};

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
	override state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	override render() {
		const { renderFallback, children } = this.props;
		return this.state.hasError
			? renderFallback(() => this.setState({ hasError: false }))
			: children;
	}
}
