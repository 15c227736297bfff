export const transfer = {
  title: 'Share and move',
  summary: 'A copy for a partner’s phone, or a new one',
  intro:
    'Varsko has no account and no cloud backup. Save a copy, pass the file on any way you like, and open it on the other phone.',
  save: 'Save a copy',
  saveText:
    'One file with your checklists, plan, places and settings. It holds your contacts and their phone numbers, and anyone who has it can read it.',
  saved: 'Saved as {{name}}',
  open: 'Open a copy',
  openText:
    'You see what would change first. What is only on this phone stays, and where both have changed something, the later edit wins.',
  restoreText: 'New phone? Bring your checklists, plan, places and settings.',
  merged: 'The copy has been added to this phone.',
  refused: 'Nothing has changed',
  problems: {
    notOurs: 'That file is not a copy from Varsko. Look for a name that begins with “varsko”.',
    damaged: 'That copy is damaged. Save a new one on the other phone.',
    newerVersion: 'That copy comes from a newer version of Varsko. Update the app and try again.',
    tooLarge: 'That file is over 5 MB, which is too large for a copy from Varsko.',
    tooMuchData:
      'That copy holds more than Varsko can store beside what is here. Delete some items or long notes first.',
    unreadable: 'That file could not be read. Download it to the phone and try again.',
  },
  preview: {
    title: 'What would change',
    added: 'New on this phone',
    changed: 'Changed by the copy',
    previous: 'Now: {{text}}',
    next: 'Becomes: {{text}}',
    ticked: 'Ticked',
    notTicked: 'Not ticked',
    deleted: 'Deleted on the other phone',
    applyDeletions: 'Delete here too',
    willKeep: 'You keep: {{names}}',
    willDelete: 'Will be deleted: {{names}}',
    cleared: 'Will be cleared',
    settings: 'Places and settings',
    nothingNewTitle: 'Nothing new',
    nothingNew: 'This phone already has everything in that copy, or a later edit of it.',
    merge: 'Merge',
    restore: 'Restore',
  },
};
