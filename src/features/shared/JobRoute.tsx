import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { ErrorState, LoadingState } from '@/ui/States';
import { useJob, type OpenJob } from './useJob';

export interface JobProps {
  job: OpenJob;
}

/** Makes a route under `/advisory/[id]` from a screen that needs the job, with its loading and error states. */
export function jobRoute(title: string, Content: ComponentType<JobProps>): () => ReactElement {
  return function JobRoute(): ReactElement {
    const { data: job, error, refetch } = useJob(useLocalSearchParams<{ id: string }>().id);
    if (job) return <Content key={job.advisory.id} job={job} />;
    return (
      <Screen title={title} back="/saved">
        {error ? (
          <ErrorState title="Couldn’t open the advisory" error={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Opening the advisory…" />
        )}
      </Screen>
    );
  };
}
