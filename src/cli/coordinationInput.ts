import { InvalidArgumentError, Option, type Command } from 'commander';
import { InputError } from '@/core/base/errors';
import type { SpacingProfile } from '@/core/solver/spacingProfile';
import { readInput } from './readInput';

const MAX_FILE_BYTES = 1_000_000;
const PROFILE_NAMES = { mic: 'analogueMic', iem: 'analogueIem', digital: 'digital' } as const;

export interface ProfileOptions {
  profile?: keyof typeof PROFILE_NAMES;
  spacing?: number;
  im3Two?: number;
  im3Three?: number;
  im5Two?: number;
  im7Two?: number;
  im9Two?: number;
}

function wholeKhz(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Use whole kHz, such as 350.');
  return Number(text);
}

/** Adds the flags that set the profile of `carriers`. */
export function addProfileOptions(command: Command, carriers: string, usual = 'mic'): Command {
  return command
    .addOption(
      new Option('--profile <name>', `the profile of ${carriers} (default: ${usual})`).choices(
        Object.keys(PROFILE_NAMES),
      ),
    )
    .option('--spacing <kHz>', 'their distance from other carriers', wholeKhz)
    .option('--im3-two <kHz>', 'their margin from 2A-B products (0: not checked)', wholeKhz)
    .option('--im3-three <kHz>', 'their margin from A+B-C products', wholeKhz)
    .option('--im5-two <kHz>', 'their margin from 3A-2B products', wholeKhz)
    .option('--im7-two <kHz>', 'their margin from 4A-3B products', wholeKhz)
    .option('--im9-two <kHz>', 'their margin from 5A-4B products', wholeKhz);
}

/** `--profile` replaces a carrier's own profile, and each other flag one of its figures. */
export async function profileFrom(options: ProfileOptions, own?: SpacingProfile): Promise<SpacingProfile> {
  const { DEFAULT_PROFILES } = await import('@/core/solver/defaultProfiles');
  const { spacingProfileSchema } = await import('@/core/solver/spacingProfile');
  const base = own && !options.profile ? own : DEFAULT_PROFILES[PROFILE_NAMES[options.profile ?? 'mic']];
  const { data, error } = spacingProfileSchema.safeParse({
    ...base,
    spacingKhz: options.spacing ?? base.spacingKhz,
    im3TwoKhz: options.im3Two ?? base.im3TwoKhz,
    im3ThreeKhz: options.im3Three ?? base.im3ThreeKhz,
    im5TwoKhz: options.im5Two ?? base.im5TwoKhz,
    im7TwoKhz: options.im7Two ?? base.im7TwoKhz,
    im9TwoKhz: options.im9Two ?? base.im9TwoKhz,
  });
  if (error) throw new InputError(`${String(error.issues[0].path[0])}: ${error.issues[0].message}`);
  return data;
}

function checkRequestSize(byteLength: number, name: string): void {
  if (byteLength > MAX_FILE_BYTES) throw new InputError(`${name} is too large. The limit is 1 MB.`);
}

export async function readTextFile(path: string): Promise<string> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  return legacyHookDecode((await readInput(path, checkRequestSize)).bytes);
}
