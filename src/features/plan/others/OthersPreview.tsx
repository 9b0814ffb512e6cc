import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { attempt } from '@/core/base/errors';
import { countOf } from '@/core/base/format';
import { withGearProfiles } from '@/core/exchange/lists/gearProfiles';
import { asOthers, likelyShared, otherOf, ourZonesOf } from '@/core/exchange/takeIn/asOthers';
import { busyChannelsOf, withMarks } from '@/core/exchange/takeIn/busyChannels';
import { zonesOf } from '@/core/exchange/takeIn/zones';
import { addOthers, impactOf, previewOthers } from '@/core/plan/others';
import { useChangeVenue } from '@/state/useVenue';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { BusyChannelsToggle } from '../../lists/BusyChannelsToggle';
import type { ListProps } from '../../lists/list';
import { ListPreview } from '../../lists/ListPreview';
import type { PlannerProps } from '../planner';
import { Working } from '../Working';
import { ImpactPanel } from './ImpactPanel';
import { ZoneChoice } from './ZoneChoice';

/** A hundred transmitters beside ours take a second or more to check, so a run of taps is checked once. */
const SETTLE_MS = 300;

interface Props extends ListProps, PlannerProps {
  onDone: () => void;
  /** Stands above the rest. */
  children: ReactNode;
}

/** A list checked against the plan, before it is added. */
export function OthersPreview({ planner, onDone, children, switched, ...preview }: Props): ReactElement {
  const { at, venue, apply } = planner;
  const { file, entries, catalogue } = preview.list;
  const changeVenue = useChangeVenue();
  const ourZones = ourZonesOf(at.show);
  const [ours, setOurs] = useState(ourZones[0]);
  const [marksBusy, setMarksBusy] = useState(false);
  const [channels] = useState(() => busyChannelsOf(file, venue));

  const known = useMemo(() => {
    const previews = previewOthers(
      at,
      entries.map((entry) => otherOf(entry, ours)),
    );
    return new Map(entries.map((entry, index) => [entry, previews[index]]));
  }, [at, entries, ours]);
  const [theirs, setTheirs] = useState<string | null | undefined>(() =>
    likelyShared(
      file,
      file.entries.filter((entry) => known.get(entry)?.isOurs),
    ),
  );
  const chosen = useMemo(
    () =>
      new Set(
        entries.filter((entry) => switched.get(entry) ?? !(entry.passedOver || known.get(entry)?.isOurs)),
      ),
    [entries, switched, known],
  );
  const profiled = useMemo(
    () => withGearProfiles({ ...file, entries }, catalogue),
    [file, entries, catalogue],
  );

  const adding = useMemo(() => {
    if (theirs === undefined || chosen.size === 0) return undefined;
    // Nothing says where a passed-over figure is, so it is taken to be beside us.
    const taken = entries.flatMap((entry, index) =>
      chosen.has(entry)
        ? { ...profiled[index], ...(entry.passedOver && theirs !== null && { zone: theirs }) }
        : [],
    );
    const { show, others } = asOthers(at.show, file, taken, { theirs, ours });
    return { at: { ...at, show }, others, busy: marksBusy ? channels : [] };
  }, [at, file, entries, profiled, chosen, theirs, ours, marksBusy, channels]);
  const [checked, setChecked] = useState(adding);
  useEffect(() => {
    const timer = setTimeout(() => setChecked(adding), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [adding]);
  const impact = useMemo(
    () => checked && attempt(() => impactOf(checked.at, checked.others, checked.busy)),
    [checked],
  );

  const count = countOf(chosen.size, 'frequency', 'frequencies');
  const mark = (state: 'busy' | null): Promise<void> =>
    changeVenue(venue.id, ({ survey }) => ({
      survey: withMarks(survey, channels, state, new Date().toISOString()),
    }));

  async function add(): Promise<void> {
    const marking = marksBusy ? { make: () => mark('busy'), undo: () => mark(null) } : undefined;
    if (adding && (await apply(addOthers(adding.at, adding.others), `Added ${count}.`, marking))) onDone();
  }

  function back(): void {
    planner.cancel();
    preview.onBack();
  }

  const footer = (
    <>
      {impact?.error && (
        <Column style={{ width: '100%' }}>
          <Notice kind="warning" message={impact.error.message} />
        </Column>
      )}
      {impact?.value && <ImpactPanel impact={impact.value} isStale={checked !== adding} />}
      <Working runner={planner} />
      <Button
        grow
        kind="primary"
        label={theirs === undefined ? 'Choose a zone first' : `Add ${count}`}
        disabled={!adding || Boolean(impact?.error)}
        onPress={add}
      />
    </>
  );
  const ownCount = entries.filter((entry) => known.get(entry)?.isOurs && !chosen.has(entry)).length;
  return (
    <ListPreview
      {...preview}
      isOn={(entry) => chosen.has(entry)}
      noteOn={(entry) => known.get(entry)?.note}
      footer={footer}
      onBack={back}
    >
      {children}
      <ZoneChoice
        ourZones={ourZones}
        theirs={theirs}
        ours={ours}
        zones={zonesOf(file.entries)}
        onTheirs={setTheirs}
        onOurs={setOurs}
      />
      <BusyChannelsToggle channels={channels} value={marksBusy} onChange={setMarksBusy} />
      {ownCount > 0 && (
        <Notice
          message={`${countOf(ownCount, 'frequency is', 'frequencies are')} this plan’s own, and switched off.`}
        />
      )}
    </ListPreview>
  );
}
