import {EmptyState, Page, Screen} from '@components/common';
import {t} from 'i18next';
import {Component, type ReactNode} from 'react';

interface Props {
  children(crashedBefore: boolean): ReactNode;
}

/** Without it, a screen that throws would be restored, and throw again, at every start. */
export class CrashBoundary extends Component<Props> {
  state = {crashed: false, crashedBefore: false};

  static getDerivedStateFromError = () => ({crashed: true, crashedBefore: true});

  render() {
    if (!this.state.crashed) return this.props.children(this.state.crashedBefore);
    const restart = {
      label: t('common.crashed.restart'),
      onPress: () => this.setState({crashed: false}),
    };
    return (
      <Screen>
        <Page>
          <EmptyState
            mood="puzzled"
            title={t('common.crashed.title')}
            message={t('common.crashed.message')}
            actions={[restart]}
          />
        </Page>
      </Screen>
    );
  }
}
