import type { Grants } from '@/types/access';

const ANDROID_13 = 33;
const ANDROID_15 = 35;

/** Android may be withholding a missing access because the app was installed from a file. */
export const mayBeRestricted = ({ accessibility, overlay }: Grants, apiLevel: number) =>
    (!accessibility && apiLevel >= ANDROID_13) || (!overlay && apiLevel >= ANDROID_15);
