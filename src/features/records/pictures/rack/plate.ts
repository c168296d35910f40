import { space } from '../../../../shared/theme';

/** The shape of anything that fills units. Its margin leaves a seam between neighbours. */
export const plate = {
  flex: 1,
  marginVertical: 0.5,
  marginHorizontal: 1,
  paddingHorizontal: space.sm,
  borderWidth: 1,
  borderRadius: 3,
} as const;
