import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface StoreIds {
  appStore?: string;
  playStore?: string;
}

export interface ReviewPage {
  store: string;
  url: string;
}

/** The review pages for this device, from `extra.storeIds` in app.json. The web offers every listed store. */
export function reviewPages(): ReviewPage[] {
  const { appStore, playStore }: StoreIds = Constants.expoConfig?.extra?.storeIds ?? {};
  const pages: ReviewPage[] = [];
  if (appStore && Platform.OS !== 'android') {
    pages.push({
      store: 'App Store',
      url: `https://apps.apple.com/app/apple-store/id${appStore}?action=write-review`,
    });
  }
  if (playStore && Platform.OS !== 'ios') {
    pages.push({
      store: 'Google Play',
      url: `https://play.google.com/store/apps/details?id=${playStore}&showAllReviews=true`,
    });
  }
  return pages;
}
