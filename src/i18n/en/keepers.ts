export default {
  keepers: {
    follow: "Follow",
    followBack: "Follow back",
    following: "Following",
    actionOnName: "{{action}} {{name}}",
    followsYou: "Follows you",
    message: "Message",
    openProfile: "Opens their profile",
    geckoCount_one: "{{count}} gecko",
    geckoCount_other: "{{count}} geckos",
    distance: "~{{distance}}\u00a0km",
    nearby: "Nearby",
    suggestionsTitle: "Keepers to follow",
    outbox: {
      follow: "Follow @{{handle}}",
      unfollow: "Unfollow @{{handle}}",
      profile: "Profile changes",
    },
    profile: {
      editProfile: "Edit profile",
      shareProfile: "Share profile",
      unsentChanges: "Changes not sent yet",
      counts: {
        geckos_one: "{{total}} gecko",
        geckos_other: "{{total}} geckos",
        followers_one: "{{total}} follower",
        followers_other: "{{total}} followers",
        following: "{{total}} following",
      },
      tabs: "Show",
      geckosTab: "Geckos",
      postsTab: "Posts",
      viewAvatar: "View profile photo",
      empty: {
        geckos: {
          title: "No public geckos",
          message: "Geckos that {{name}} makes public will show here.",
          ownMessage: "Make a gecko public and other keepers will see it here.",
          action: "Go to my geckos",
        },
        posts: {
          title: "No posts yet",
          message: "Photos that {{name}} shares will show here.",
          ownMessage: "Share a photo of your geckos or your set-up.",
          action: "Write a post",
        },
      },
      notFoundTitle: "Keeper not found",
      notFoundMessage: "This profile was removed, or isn’t available to you.",
    },
    lists: {
      followers: {
        title: "Followers",
        emptyTitle: "No followers yet",
        emptyMessage: "Keepers who follow this profile will show here.",
      },
      following: {
        title: "Following",
        emptyTitle: "Not following anyone",
        emptyMessage: "Keepers that this profile follows will show here.",
      },
    },
  },
  errors: {
    cannot_follow_self: "You can’t follow yourself.",
  },
} as const;
