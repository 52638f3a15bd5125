import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

interface CrashBoundaryProps {
    onCrash: (error: unknown) => void;
    /** Shown in place of the full-page message. */
    fallback?: ReactNode;
    /** A new value tries the children again. */
    attempt?: number;
    children: ReactNode;
}

function CrashPage({ onRetry }: { onRetry: () => void }) {
    return (
        <Page>
            <ScrollView contentContainerStyle={styles.content}>
                <EmptyState
                    icon="alert-octagon"
                    title="Something went wrong"
                    text="Your settings and profiles are safe."
                >
                    <Button label="Try again" onPress={onRetry} />
                </EmptyState>
            </ScrollView>
        </Page>
    );
}

export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch(error: unknown) {
        this.props.onCrash(error);
    }

    componentDidUpdate({ attempt }: CrashBoundaryProps, before: { crashed: boolean }) {
        if (before.crashed && attempt !== this.props.attempt) {
            this.retry();
        }
    }

    retry = () => this.setState({ crashed: false });

    render() {
        const { children, fallback = <CrashPage onRetry={this.retry} /> } = this.props;
        return this.state.crashed ? fallback : children;
    }
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
