/** Saves a title or a first move the way the task editor does, typed over what is stored. */
export function retypeTask({ app, storage }, id, changes) {
  const seen = storage.rows('tasks').find((task) => task.id === id);
  return app.tasks.saveTyped(
    id,
    { title: seen?.title, firstMove: seen?.firstMove, ...changes },
    seen,
  );
}
