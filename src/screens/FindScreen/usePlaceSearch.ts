import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useCore} from '@/hooks/useWiring';
import type {SearchResult} from '@/models/Lookup';

interface PlaceSearch {
  results: SearchResult[];
  isSearching: boolean;
  find: (text: string) => void;
}

/** Searches on submit only, and reuses recent answers, as Nominatim's policy asks. */
export function usePlaceSearch(): PlaceSearch {
  const {search} = useCore();
  // A new object for each submit, so that the same text asked again is answered again.
  const [asked, setAsked] = useState({text: ''});
  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['places', asked.text],
    queryFn: ({signal}) => search.find(asked.text, signal),
    enabled: asked.text !== '',
    staleTime: Infinity,
    retry: false,
    refetchOnWindowFocus: false,
    // The core knows whether the phone is online, and says so.
    networkMode: 'always',
  });

  useEffect(() => {
    if (isFetching) {
      search.tellSearching();
    } else if (isError) {
      search.tellFailure();
    } else if (data) {
      search.tellFound(data);
    }
  }, [asked, data, isError, isFetching, search]);

  function find(text: string): void {
    if (isError && text === asked.text) {
      refetch();
    }
    setAsked({text});
  }

  return {results: data ?? [], isSearching: isFetching, find};
}
