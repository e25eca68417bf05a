export default {
  safety: {
    underReview: "검토 중",
    hidden: "운영자가 숨김",
    reasonRequired: "사유를 선택해 주세요.",
    reasons: {
      animalWelfare: "동물 복지",
      abuse: "괴롭힘",
      fraud: "사기",
      spam: "스팸",
      other: "기타",
    },
    reasonDescriptions: {
      animalWelfare: "방치, 학대 또는 위험한 사육 조언",
      abuse: "괴롭힘, 혐오, 협박 또는 아동에 대한 위험",
      fraud: "거래 사기, 사진 도용 또는 허위 혈통",
      spam: "원치 않는 광고나 반복 메시지",
      other: "그 밖의 커뮤니티 규칙 위반",
    },
    report: {
      action: "신고",
      reasonLabel: "어떤 문제인가요?",
      detailLabel: "자세한 내용(선택)",
      privacy: "신고는 운영자만 볼 수 있어요. @{{handle}}님에게는 누가 신고했는지 알리지 않아요.",
      messagePrivacy:
        "운영자가 이 메시지와 바로 앞의 메시지를 최대 4개까지 확인해요. @{{handle}}님에게는 누가 신고했는지 알리지 않아요.",
      sentTitle: "신고를 보냈어요",
      sentMessage: "감사합니다. 운영자가 검토할 거예요. @{{handle}}님을 차단할 수도 있어요.",
      pendingTitle: "신고를 저장했어요",
      pendingMessage: "보낼 항목에 있다가 자동으로 전송돼요. @{{handle}}님을 차단할 수도 있어요.",
      outboxTitle: "@{{handle}}님에 대한 신고",
    },
    block: {
      action: "@{{handle}} 차단",
      title: "@{{handle}}님을 차단할까요?",
      message:
        "서로의 게시물, 댓글, 프로필, 메시지가 보이지 않아요. 팔로우와 대기 중인 요청은 취소되고, 이미 연결된 부모 정보는 유지돼요.",
      confirm: "차단",
      done: "@{{handle}}님을 차단했어요.",
      pending: "@{{handle}}님 차단은 아직 적용되지 않았어요. 보낼 항목에 있다가 자동으로 전송돼요.",
    },
    unblock: {
      action: "@{{handle}} 차단 해제",
      title: "@{{handle}}님의 차단을 해제할까요?",
      message: "다시 서로를 보고 메시지를 보낼 수 있어요. 팔로우는 복구되지 않아요.",
      confirm: "차단 해제",
      done: "@{{handle}}님의 차단을 해제했어요.",
    },
    blockedList: {
      title: "차단한 사육자",
      explanation: "이 사육자들과는 서로 보거나 메시지를 보낼 수 없어요. 차단 알림은 가지 않아요.",
      emptyTitle: "차단한 사육자가 없어요",
      emptyMessage: "프로필, 게시물, 메시지의 메뉴에서 차단할 수 있어요.",
    },
  },
  errors: {
    cannot_block_self: "자신은 차단할 수 없어요.",
    cannot_report_own_content: "자신의 콘텐츠는 신고할 수 없어요.",
  },
} as const;
