import type { Geocoder } from '@/core/places/place';
import { bundledData } from './bundledData';

export const geocoder: Geocoder = {
  async search(text, country) {
    const { gazetteerGeocoder } = await import('@/core/places/gazetteerGeocoder');
    return gazetteerGeocoder(bundledData).search(text, country);
  },
};
