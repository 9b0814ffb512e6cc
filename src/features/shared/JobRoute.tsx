import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { LoadingState } from '@/ui/States';
import { JobError } from './JobError';
import { useJob, type OpenJob } from '@/state/useJob';

export interface JobProps {
  job: OpenJob;
}

/** Makes a route under `/advisory/[id]` from a screen that needs the job, with its loading and error states. */
export function jobRoute(title: string, Content: ComponentType<JobProps>): () => ReactElement {
  const StillContent = memo(Content);
  return function JobRoute(): ReactElement {
    const { data: job, error, refetch } = useJob(useLocalSearchParams<{ id: string }>().id);
    // A screen under another one catches up when it shows again, so that changes on top stay quick.
    const [shown, setShown] = useState(job);
    if ((useIsFocused() || !shown) && shown !== job) setShown(job);
    if (shown) return <StillContent key={shown.advisory.id} job={shown} />;
    return (
      <Screen title={title} back="/saved">
        {error ? (
          <JobError error={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Opening the advisory…" />
        )}
      </Screen>
    );
  };
}
