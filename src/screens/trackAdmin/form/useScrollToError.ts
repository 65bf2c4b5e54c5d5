import {createContext, useEffect, useRef, useState} from 'react';
import type {ScrollView, View} from 'react-native';

import {TRACK_FIELD_NAMES, type TrackFieldName} from './trackFormValues';
import type {TrackFormState} from './useTrackDetailsSave';

type FieldViews = Map<TrackFieldName, View | null>;

export const FieldViewsContext = createContext<FieldViews>(new Map());

/** After each submission, scrolls to the first field that has an error. */
export function useScrollToError({formState, getFieldState}: TrackFormState) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState<FieldViews>(() => new Map());

  useEffect(() => {
    const name = TRACK_FIELD_NAMES.find(item => getFieldState(item).invalid);
    if (name && contentRef.current) {
      fieldViews
        .get(name)
        ?.measureLayout(contentRef.current, (_, y) =>
          scrollRef.current?.scrollTo({y}),
        );
    }
  }, [fieldViews, formState.submitCount, getFieldState]);

  return {scrollRef, contentRef, fieldViews};
}
