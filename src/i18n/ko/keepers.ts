export default {
  keepers: {
    follow: "팔로우",
    followBack: "맞팔로우",
    following: "팔로잉",
    actionOnName: "{{name}} {{action}}",
    followsYou: "나를 팔로우함",
    message: "메시지",
    openProfile: "프로필을 열어요",
    geckoCount_other: "게코 {{count}}마리",
    distance: "약 {{distance}}km",
    nearby: "근처",
    suggestionsTitle: "팔로우할 만한 사육자",
    outbox: {
      follow: "@{{handle}} 팔로우",
      unfollow: "@{{handle}} 팔로우 취소",
      profile: "프로필 변경",
    },
    profile: {
      editProfile: "프로필 수정",
      shareProfile: "프로필 공유",
      unsentChanges: "변경 사항 전송 전",
      counts: {
        geckos_other: "게코 {{total}}",
        followers_other: "팔로워 {{total}}",
        following: "팔로잉 {{total}}",
      },
      tabs: "보기",
      geckosTab: "게코",
      postsTab: "게시물",
      viewAvatar: "프로필 사진 보기",
      empty: {
        geckos: {
          title: "공개한 게코가 없어요",
          message: "{{name}}님이 게코를 공개하면 여기에 보여요.",
          ownMessage: "게코를 공개하면 다른 사육자가 여기에서 볼 수 있어요.",
          action: "내 게코 보기",
        },
        posts: {
          title: "아직 게시물이 없어요",
          message: "{{name}}님이 올린 사진이 여기에 보여요.",
          ownMessage: "게코나 사육장 사진을 올려 보세요.",
          action: "게시물 쓰기",
        },
      },
      notFoundTitle: "사육자를 찾을 수 없어요",
      notFoundMessage: "삭제되었거나 볼 수 없는 프로필이에요.",
    },
    lists: {
      followers: {
        title: "팔로워",
        emptyTitle: "아직 팔로워가 없어요",
        emptyMessage: "이 프로필을 팔로우하는 사육자가 여기에 보여요.",
      },
      following: {
        title: "팔로잉",
        emptyTitle: "팔로우하는 사육자가 없어요",
        emptyMessage: "이 프로필이 팔로우하는 사육자가 여기에 보여요.",
      },
    },
  },
  errors: {
    cannot_follow_self: "나 자신은 팔로우할 수 없어요.",
  },
} as const;
