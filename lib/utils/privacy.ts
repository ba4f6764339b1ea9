/** Whoever runs the server and publishes the app, as their settings name them. */
export interface Operator {
  name?: string;
  email?: string;
}

interface Section {
  title: string;
  paragraphs: string[];
}

/**
 * The privacy page, for the app and for the server's `/privacy`. It must stay true to the code, and agree
 * with the privacy manifest in `app.config.ts`.
 */
export const privacySections = ({ name, email }: Operator): Section[] => [
  {
    title: 'The camera',
    paragraphs: [
      'No camera picture leaves your phone, and none is saved. Each is read on the phone to count your reps, and then discarded, as are the positions of your joints. The microphone is never used.',
    ],
  },
  {
    title: 'On your phone',
    paragraphs: [
      "The app keeps your e-mail address, your sign-in, your settings and your whole history, so that it works offline. Signing out leaves all but the sign-in in place. Your phone's own backup can hold a copy.",
      'Your choice of apps to block is kept only here. The app never learns the names of those apps, or how you use them. Reminders are scheduled on the phone.',
    ],
  },
  {
    title: 'On the server',
    paragraphs: [
      'To sign you in: your e-mail address, a random account id, your sign-ins, and the public key of any passkey. Sign-in codes reach you through a mail service, which sees your address.',
      'To bring your progress to another phone: your age, level, goal, choice of exercises, reminder time and time zone; your missions, jokers, XP, badges and challenges; and a random id for each phone that changed a setting.',
      'For each workout: the exercise, when and how long you trained, the count, how surely the camera saw you, and whether you had Pro.',
      'To limit abuse, tries at signing in are counted for up to a day under a scrambled form of your e-mail and IP addresses.',
      'The app has no advertising, analytics or tracking.',
    ],
  },
  {
    title: 'Crash reports',
    paragraphs: [
      "If the operator has turned them on, errors go to Sentry, a crash reporting service. A report holds the error, when and where in the code it happened, your account id, the app's version, and whether it runs on iOS, on Android or in a browser.",
      'It holds no picture, e-mail address or details of your device. Sentry sees the IP address that a report comes from.',
    ],
  },
  {
    title: 'Export and delete',
    paragraphs: [
      'To take your history with you, open Profile, then Export.',
      'Your data is kept until you delete it: open Profile, then Account, then Delete account. That erases it from the server and from that phone, where only Pro and preferences such as the sound remain. Another phone erases its copy when it next reaches the server while signed in. On one that is signed out, remove the app.',
      "The server keeps a scrambled form of the account id, to tell your other phones of the deletion. The database's files can hold traces until their space is reused, and the operator's backups for as long as those are kept.",
    ],
  },
  {
    title: 'Who is responsible',
    paragraphs: [
      name
        ? `Workout Blocker is operated by ${name}` + (name.endsWith('.') ? '' : '.')
        : 'The operator has not given a name.',
      email ? `For questions or requests about your data, write to ${email}.` : 'No contact address is set.',
    ],
  },
];
