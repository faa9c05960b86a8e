import { useState, type ReactNode } from 'react';
import { AgentActions } from './action-log';
import { usePolledPages } from './api';
import { PagedItems } from './controls/paged-items';
import {
  HideButton,
  isPublished,
  PhotoContext,
  ProfileContext,
  SuspensionControl,
  type ModeratedMember,
} from './moderation-controls';

function MemberDetail({ member }: { member: ModeratedMember }): ReactNode {
  return (
    <section className="cards" aria-label="Member">
      <div className="card">
        <h2>{member.displayName}</h2>
        <ProfileContext member={member} />
        <div className="row">
          <SuspensionControl member={member} />
        </div>
      </div>
      <div className="card">
        <h2>Earlier decisions</h2>
        <AgentActions memberId={member.id} />
      </div>
      <PagedItems
        query={usePolledPages('listMemberPhotos', { id: member.id })}
        emptyText="No public photos"
        renderItem={(photo) => (
          <article key={photo.id} className="card">
            <PhotoContext photo={photo}>
              {isPublished(photo) && <HideButton target={{ targetType: 'photo', targetId: photo.id }} />}
            </PhotoContext>
          </article>
        )}
      />
    </section>
  );
}

export function Members(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const query = usePolledPages('listModeratedMembers', { query: searchText });
  const selectedMember = query.data?.pages.flatMap((page) => page.items).find(({ id }) => id === selectedId);
  return (
    <main className="split">
      <section className="sidebar" aria-label="Members">
        <div className="row filters">
          <input
            type="search"
            className="wide"
            aria-label="Search by name"
            placeholder="Search by name"
            maxLength={200}
            value={searchText}
            onChange={(event) => setSearchText(event.target.value)}
          />
        </div>
        <PagedItems
          query={query}
          emptyText={searchText === '' ? 'No suspended members' : 'No members'}
          renderItem={(member) => (
            <button
              key={member.id}
              className="list-row"
              aria-current={member.id === selectedId}
              onClick={() => setSelectedId(member.id)}
            >
              <strong>{member.displayName}</strong>
              <small>{member.isSuspended && 'suspended'}</small>
              <span>{member.bio}</span>
            </button>
          )}
        />
      </section>
      {selectedMember ? (
        <MemberDetail key={selectedMember.id} member={selectedMember} />
      ) : (
        <p className="placeholder">Find a member to hide their photos or suspend them.</p>
      )}
    </main>
  );
}
