import { Component } from 'react';
import { t } from '../../src/i18n';
import Button from '../ui/Button';
import CentredScreen from './CentredScreen';

export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <CentredScreen title={t('common.error.title')} message={t('common.error.crashed')}>
        <Button main title={t('common.retry')} onPress={() => this.setState({ crashed: false })} />
      </CentredScreen>
    );
  }
}
