import '@locales/i18n';
import './src/styles/global.css';
import {Navigator} from '@navigation/Navigator';
import {CatalogueProvider} from '@providers/CatalogueProvider';
import {ConversionsProvider} from '@providers/ConversionsProvider';
import {DownloadsProvider} from '@providers/DownloadsProvider';
import {NoticeProvider} from '@providers/NoticeProvider';
import {ReceiptRetries} from '@providers/ReceiptRetries';
import {ServicesProvider} from '@providers/ServicesProvider';
import {ThemeProvider} from '@providers/ThemeProvider';
import type {Services} from '@services/services';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

/** An entry point builds the services and hands them in. */
export function createApp(services: Services) {
  return function App() {
    return (
      <GestureHandlerRootView style={{flex: 1}}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesProvider services={services}>
            <ReceiptRetries />
            <ThemeProvider>
              <NoticeProvider>
                <ConversionsProvider>
                  <CatalogueProvider>
                    <DownloadsProvider>
                      <Navigator />
                    </DownloadsProvider>
                  </CatalogueProvider>
                </ConversionsProvider>
              </NoticeProvider>
            </ThemeProvider>
          </ServicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
