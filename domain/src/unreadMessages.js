// Messages are numbered within their thread, and a reader's mark is the number of the last one read.

/** What a member has not read, in a thread with its `members`. An order that has no thread has nothing unread. */
export const unreadByMember = (thread, profileId) => {
  const member = thread?.members.find(one => one.profileId === profileId);
  return member ? thread.lastNumber - member.readNumber : 0;
};

/** What a branch has not read in a customer's thread, where its staff share one mark. */
export const unreadByBranch = thread => (thread ? thread.lastNumber - thread.staffReadNumber : 0);
