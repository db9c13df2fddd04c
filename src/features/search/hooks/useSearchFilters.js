import {
  createDefaultSearchFilters,
  searchFiltersSchema,
} from '@hidamari/functions/domain/schemas/search.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import * as v from 'valibot';
import { useMember } from '../../../context/SessionContext.js';
import { useStoredState } from '../../../hooks/useStoredState.js';

export const EMPTY_FILTERS = v.parse(searchFiltersSchema, {});

/** The stored filters. A `communityId` route parameter replaces them with that community. */
export function useSearchFilters() {
  const navigation = useNavigation();
  const communityId = useRoute().params?.communityId;
  const { eligibility } = useMember();
  const [filters, setFilters] = useStoredState(
    'searchFilters',
    searchFiltersSchema,
    createDefaultSearchFilters(eligibility),
  );

  useEffect(() => {
    if (!communityId) return;
    setFilters({ ...createDefaultSearchFilters(eligibility), communityId });
    navigation.setParams({ communityId: undefined });
  }, [communityId, eligibility, navigation, setFilters]);

  return [filters, setFilters];
}
