export default {
  safety: {
    underReview: "Under review",
    hidden: "Hidden by a moderator",
    reasonRequired: "Choose a reason.",
    reasons: {
      animalWelfare: "Animal welfare",
      abuse: "Abuse",
      fraud: "Fraud",
      spam: "Spam",
      other: "Other",
    },
    reasonDescriptions: {
      animalWelfare: "Neglect, cruelty or dangerous care advice",
      abuse: "Harassment, hate, threats or risk to a child",
      fraud: "A scam, stolen photos or a false pedigree",
      spam: "Unwanted ads or repeated messages",
      other: "Something else that breaks the rules",
    },
    report: {
      action: "Report",
      reasonLabel: "What’s wrong?",
      detailLabel: "Details (optional)",
      privacy: "Only moderators see your report. @{{handle}} isn’t told who sent it.",
      messagePrivacy:
        "Moderators see this message and up to four before it. @{{handle}} isn’t told who sent the report.",
      sentTitle: "Report sent",
      sentMessage: "Thank you. A moderator will review it. You can also block @{{handle}}.",
      pendingTitle: "Report saved",
      pendingMessage:
        "It waits in your Outbox and sends by itself. You can also block @{{handle}}.",
      outboxTitle: "Report about @{{handle}}",
    },
    block: {
      action: "Block @{{handle}}",
      title: "Block @{{handle}}?",
      message:
        "You won’t see each other’s posts, comments, profiles or messages. Follows and pending requests between you end. Existing parent links stay.",
      confirm: "Block",
      done: "@{{handle}} is blocked.",
      pending: "@{{handle}} isn’t blocked yet. It waits in your Outbox and sends by itself.",
    },
    unblock: {
      action: "Unblock @{{handle}}",
      title: "Unblock @{{handle}}?",
      message: "You’ll be able to see and message each other again. Follows don’t come back.",
      confirm: "Unblock",
      done: "@{{handle}} is unblocked.",
    },
    blockedList: {
      title: "Blocked keepers",
      explanation:
        "You and these keepers can’t see or message each other. They aren’t notified that you blocked them.",
      emptyTitle: "No blocked keepers",
      emptyMessage: "You can block someone from the menu on their profile, post or message.",
    },
  },
  errors: {
    cannot_block_self: "You can’t block yourself.",
    cannot_report_own_content: "You can’t report your own content.",
  },
} as const;
