export const libraryRoutes = {
  Documents: () =>
    require('../../features/documents/DocumentsScreen').DocumentsScreen,
  Folder: () => require('../../features/documents/FolderScreen').FolderScreen,
  Document: () =>
    require('../../features/documents/DocumentScreen').DocumentScreen,
  Knowledge: () =>
    require('../../features/knowledge/KnowledgeScreen').KnowledgeScreen,
  Article: () =>
    require('../../features/knowledge/ArticleScreen').ArticleScreen,
};
