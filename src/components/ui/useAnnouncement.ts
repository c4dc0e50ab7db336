import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Long enough to gather what one tap changes, and to pass over picks that are tapped through.
const GATHER_MS = 250;
// Words that began this recently may not have been heard to their end.
const SPEAKING_MS = 4000;

interface Announcement {
  text: string;
  /** Whether it follows earlier words from the same place, which are then out of date. */
  replaces: boolean;
  saidAt?: number;
}

const standing = new Set<Announcement>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** VoiceOver lets each call cut off the last, unless it is queued; a queue would fall behind Next. */
function speak(): void {
  const now = Date.now();
  const unsaid = [...standing].filter(({ saidAt }) => saidAt === undefined);
  if (unsaid.length === 0) return;
  const cutsIn = unsaid.some(({ replaces }) => replaces);
  const due = cutsIn
    ? [...standing].filter(({ saidAt = now }) => now - saidAt < SPEAKING_MS)
    : unsaid;
  for (const announcement of unsaid) announcement.saidAt = now;
  const sentences = due.map(({ text }) => text.trim().replace(/[^.!?…]$/, '$&.'));
  AccessibilityInfo.announceForAccessibilityWithOptions(sentences.join(' '), { queue: !cutsIn });
}

/** Phones do not speak a view just because its role is alert or status, as browsers do. */
export function useAnnouncement(text: string | null): void {
  const hasSpoken = useRef(false);
  useEffect(() => {
    if (!text) return;
    const announcement: Announcement = { text, replaces: hasSpoken.current };
    standing.add(announcement);
    clearTimeout(timer);
    timer = setTimeout(speak, GATHER_MS);
    return () => {
      standing.delete(announcement);
      if (announcement.saidAt !== undefined) hasSpoken.current = true;
    };
  }, [text]);
}
