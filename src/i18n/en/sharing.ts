export default {
  sharing: {
    title: "Share pedigree",
    offline: "You’re offline. Changing the link and printing need a connection.",
    offer: {
      title: "Hand a buyer the pedigree",
      message:
        "A web page that needs no account, with a certificate and a tub label that carry its QR code.",
      shownTitle: "Anyone with the link sees",
      shown: "Photos, traits, hatch date, growth, the pedigree, and your name and handle.",
      hiddenTitle: "It never shows",
      hidden:
        "Notes, location, private ancestors, or other keepers’ geckos that they haven’t shared.",
      privateNotice:
        "{{name}} is private. Sharing also lets other keepers see this gecko in Crestkin.",
      turnOn: "Turn on share link",
      makePublicAndTurnOn: "Make public and share",
    },
    link: {
      title: "The link is on",
      hint: "Closed to search engines. It ends if you transfer this gecko or make it private.",
      share: "Share link",
      copy: "Copy",
      open: "View",
    },
    documents: {
      title: "With its QR code",
      certificate: {
        title: "Pedigree certificate",
        hint: "One page, with three generations of ancestors.",
      },
      label: { title: "Tub label", hint: "3.5 × 2 in (89 × 51 mm)." },
      print: "Print",
      share: "PDF",
      printLabel: "Print: {{title}}",
      shareLabel: "Share PDF: {{title}}",
    },
    turnOff: {
      action: "Turn off link",
      title: "Turn off this link?",
      message:
        "The page and every printed QR code stop working for good. Sharing again makes a new link.",
      confirm: "Turn off",
    },
  },
  errors: {
    share_link_needs_public_gecko: "Only a public gecko that isn’t under review can be shared.",
    share_link_required: "This gecko’s link is off or under review, so there is nothing to print.",
  },
} as const;
