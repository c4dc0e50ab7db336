import { Refusal } from '../weaving/limits';

const MOST_MEGABYTES = 50;
export const MOST_BYTES = MOST_MEGABYTES * 1_000_000;

const OPENS = 'Quarter Turn opens its own band files and backups, and .tdd drafts.';

const SENTENCES = {
  tooLarge: `This file is over ${MOST_MEGABYTES} MB, which is more than Quarter Turn opens.`,
  backupTooLarge: `The backup would be over ${MOST_MEGABYTES} MB, too large to open again. Share some bands as band files, delete them and try again.`,
  empty: 'This file is empty. Download or copy it again.',
  notText: `This file is not UTF-8 text. ${OPENS} If it is one of these, save it as UTF-8.`,
  unknown: `This file is something else. ${OPENS}`,
  twt: `This is a Twisted Threads file (.twt), which cannot be opened yet. ${OPENS}`,
  gtt: `This is a GTT file (.gtt), which cannot be opened yet. ${OPENS}`,
  cutShort: 'This file is cut short. Download or copy it again.',
  damaged: 'This file is damaged. Download or copy it again.',
  newer: 'This file is from a newer version of Quarter Turn. Update the app to open it.',
};

export function refuseFile(fault: keyof typeof SENTENCES): never {
  throw new Refusal(SENTENCES[fault]);
}
