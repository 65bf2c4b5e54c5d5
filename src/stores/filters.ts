import {create} from 'zustand';

import {EMPTY_FILTERS, type TrackFilters} from '../domain/trackFilters';
import {onSignOut} from './session';

interface FilterState {
  /** The search text after its debounce. */
  query: string;
  filters: TrackFilters;
  /** Increases when both are cleared, so that the search field can reset. */
  resetCount: number;
}

export const useFilterStore = create<FilterState>(() => ({
  query: '',
  filters: EMPTY_FILTERS,
  resetCount: 0,
}));

export function setQuery(query: string): void {
  useFilterStore.setState({query});
}

export function updateFilters(changes: Partial<TrackFilters>): void {
  useFilterStore.setState(({filters}) => ({filters: {...filters, ...changes}}));
}

export function clearSearchAndFilters(): void {
  useFilterStore.setState(({resetCount}) => ({
    query: '',
    filters: EMPTY_FILTERS,
    resetCount: resetCount + 1,
  }));
}

onSignOut(clearSearchAndFilters);
