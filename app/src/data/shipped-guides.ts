// A module of its own, so that the web build loads it after the first screen.
import guides from '@workout/catalog/snapshot/guides.json';
import type { CatalogGuides } from '@workout/core/model/catalog';

export const shippedGuides: CatalogGuides = guides;
