import { useState, type ReactNode } from 'react';
import { usePolledPages } from './api';
import { PagedItems } from './controls/paged-items';
import { getMemberHash, useLocation } from './location';
import { MemberPage } from './member-page';

export function Members(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { memberId } = useLocation();
  const query = usePolledPages('listModeratedMembers', { query: searchText });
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
              aria-current={member.id === memberId}
              onClick={() => location.assign(getMemberHash(member.id))}
            >
              <strong>{member.displayName}</strong>
              <small>{member.isSuspended && 'suspended'}</small>
              <span>{member.bio}</span>
            </button>
          )}
        />
      </section>
      {memberId ? (
        <MemberPage key={memberId} id={memberId} />
      ) : (
        <p className="placeholder">Find a member to hide their photos or suspend them.</p>
      )}
    </main>
  );
}
