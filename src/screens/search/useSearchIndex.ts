import { useEffect, useState } from 'react';
import { compareText } from '../../domain/compareText';
import { INDEX_SLICE_MS, SearchIndex } from '../../domain/search/SearchIndex';
import { useRecords, useWorkspace, type Workspace } from '../../store';

/** The shortest interval between two refreshes of the results while the index is built. */
const REFRESH_INTERVAL_MS = 300;

// An index lives as long as its workspace, so a later search only indexes what changed.
const indexesByWorkspace = new WeakMap<Workspace, SearchIndex>();

function getIndex(workspace: Workspace): SearchIndex {
  const index = indexesByWorkspace.get(workspace) ?? new SearchIndex();
  indexesByWorkspace.set(workspace, index);
  return index;
}

/**
 * Keeps the workspace's index current while the caller is mounted, and at no other
 * time. The returned object changes whenever the index has more to offer.
 */
export function useSearchIndex(): { index: SearchIndex; isComplete: boolean } {
  const index = getIndex(useWorkspace());
  const [snapshot, setSnapshot] = useState({ index, isComplete: false });
  const entities = useRecords('entities');
  const tasks = useRecords('tasks');
  const notes = useRecords('notes');
  const meetings = useRecords('meetings');
  const transcripts = useRecords('transcripts');
  const documents = useRecords('documents');

  useEffect(() => {
    const transcriptsById = new Map(
      transcripts.map(transcript => [transcript.id, transcript]),
    );
    const newestNotes = [...notes].sort((left, right) =>
      compareText(right.date, left.date),
    );
    index.setRecords([
      ...entities.map(record => ({ kind: 'entity' as const, record })),
      ...tasks.map(record => ({ kind: 'task' as const, record })),
      ...newestNotes.map(record => ({ kind: 'note' as const, record })),
      ...meetings.map(record => ({
        kind: 'meeting' as const,
        record,
        transcript: transcriptsById.get(record.id),
      })),
      ...documents.map(record => ({ kind: 'document' as const, record })),
    ]);
    let refreshedAt = Date.now();
    let timeout = setTimeout(function indexSlice() {
      index.indexPending(INDEX_SLICE_MS);
      if (index.isComplete || Date.now() - refreshedAt >= REFRESH_INTERVAL_MS) {
        refreshedAt = Date.now();
        setSnapshot({ index, isComplete: index.isComplete });
      }
      if (!index.isComplete) {
        timeout = setTimeout(indexSlice, 0);
      }
    }, 0);
    return () => clearTimeout(timeout);
  }, [documents, entities, index, meetings, notes, tasks, transcripts]);

  return snapshot;
}
