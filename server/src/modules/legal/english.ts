import type { LegalContent } from "./content.ts";

export const ENGLISH_CONTENT: LegalContent = {
  operatorLabel: "Crestkin is run by",
  contactLabel: "Email us",
  pages: {
    terms: {
      title: "Terms",
      intro: "By using Crestkin you agree to these terms and to the Community rules.",
      sections: [
        [
          "Who can join",
          "You must be at least 13, or older if the law where you live requires it. You are responsible for what is done with your account.",
        ],
        [
          "Your content",
          "Your records, photos and posts stay yours. You allow us to store them and to show them to the people you share them with, for as long as you keep them on Crestkin. Post only what you have the right to post.",
        ],
        [
          "Pedigrees and pairing",
          "Pedigrees are entered by keepers. “Verified” means that the parent’s owner confirmed a link; it is not a DNA test. Inbreeding figures, odds and suggested matches are only as good as those records, and are not veterinary advice.",
        ],
        [
          "Sales and transfers",
          "Crestkin is not a party to any sale and handles no payment. A transfer moves a gecko’s record, not its legal ownership. Follow the laws on keeping, selling and shipping animals where you live.",
        ],
        [
          "Moderation",
          "There is no tolerance for objectionable content or abusive users. We may hide content and suspend accounts that break these terms or the Community rules. Write to us if you think a decision was wrong.",
        ],
        [
          "The service",
          "Crestkin is provided as it is, and may change or be unavailable. As far as the law allows, we are not liable for losses that come from using it. You can export your collection or delete your account at any time in Settings.",
        ],
      ],
    },
    rules: {
      title: "Community rules",
      intro: "They apply to posts, stories, comments, messages, profiles and gecko records.",
      sections: [
        [
          "Animal welfare comes first",
          "No cruelty or neglect, no promoting pairings that are known to harm the offspring, and no illegal or wild-caught trade. Asking for help with a sick or injured gecko is always welcome.",
        ],
        [
          "No abuse",
          "No harassment, threats, hate or sexual content. Don’t share anyone’s private information. Disagree about husbandry without attacking the keeper.",
        ],
        [
          "Keep children safe",
          "You must be at least 13. Child sexual abuse and exploitation, grooming and any content that sexualises minors are forbidden. We remove them, suspend the account and report it to the authorities. Report it in the app, or write to the address below.",
        ],
        [
          "Be honest",
          "Use your own photos and record real parentage. No scams, impersonation or spam.",
        ],
        [
          "Report and block",
          "Everything another keeper made has Report in its menu, and they are not told who reported it. Content that three keepers report is hidden until a moderator reviews it. Blocking someone hides you from each other.",
        ],
      ],
    },
    privacy: {
      title: "Privacy",
      intro: "Crestkin has no advertising and no tracking, and we don’t sell your data.",
      sections: [
        [
          "What we store",
          "The account identifier and name that Apple or Google gives us, your profile, and what you add: geckos, weights, posts, comments, likes, follows, messages, reports and photos. We don’t store your email address. Our server uses your IP address to limit abuse.",
        ],
        [
          "Location and photos",
          "Location is optional. Your phone sends only a grid cell about 10 km wide, never your exact position, and you can remove it in Edit profile. Location tags and all other metadata are removed from photos.",
        ],
        [
          "Who sees what",
          "Your profile, posts and public geckos are visible to signed-in keepers. You appear in search and on the map only if you turn on Discoverable. A gecko reaches the open web only through a share link that you turn on. Notes are yours alone, unless you transfer the gecko.",
        ],
        [
          "Messages",
          "Messages are not end-to-end encrypted. Moderators see a message, and the few before it, only when it is reported.",
        ],
        [
          "Other services",
          "Apple or Google signs you in, and draws the map. If the app crashes, a report may be sent to Sentry with your phone’s model, its system version and the addresses of the app’s last requests, without search terms.",
        ],
        [
          "Your choices",
          "In Settings you can correct your profile, export your collection and delete your account. For any other request about your data, write to the address below.",
        ],
      ],
    },
    support: {
      title: "Support",
      intro: "Write to us with your handle and what happened, and we’ll look into it.",
      sections: [
        [
          "Something says “Not sent”",
          "It is still on your phone. Open Settings, then Outbox, to send it again or discard it.",
        ],
        [
          "My account looks empty",
          "Apple and Google sign-ins are separate accounts. Sign out and try the other one.",
        ],
        [
          "Someone is breaking the rules",
          "Choose Report in the menu of the post, comment, message, gecko or profile. You can block the keeper from the same menu.",
        ],
        [
          "My account is suspended",
          "You can still read, report, block, export your collection and delete your account. Write to us to appeal.",
        ],
      ],
    },
    "delete-account": {
      title: "Delete your account",
      intro: "Your Crestkin account disappears at once, and its data is erased within 30 days.",
      sections: [
        [
          "In the app",
          "Open Me, then Settings, then Delete account, and type your handle to confirm.",
        ],
        [
          "Without the app",
          "Write to the address below with your handle. We will ask you to show that the account is yours.",
        ],
        [
          "What goes",
          "Your profile, follows, posts, stories, comments, conversations, geckos, weights and photos.",
        ],
        [
          "What stays",
          "Geckos in other keepers’ pedigrees stay with no name, photos, notes or owner, so that those trees stay whole. Moderation decisions stay, no longer linked to your account.",
        ],
      ],
    },
  },
};
